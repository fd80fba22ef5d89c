import {
  SETUP_STEPS,
  setupEndpoints,
  type SetupStep,
} from "@hotcue/core/api/setup";
import type { ReactElement } from "react";
import AppText from "@/src/components/AppText";
import Badge from "@/src/components/Badge";
import Card from "@/src/components/Card";
import DividedList from "@/src/components/DividedList";
import ListRow from "@/src/components/ListRow";
import ProgressBar from "@/src/components/ProgressBar";
import { useEndpointQuery } from "@/src/lib/api/useEndpointQuery";
import { useAppNavigation } from "@/src/lib/ui/navigation";

const STEP_DETAILS = {
  doors: {
    title: "Add your doors",
    subtitle: "Connect each one to its smart lock.",
    screenName: "AdminDoors",
  },
  tiers: {
    title: "Create a tier",
    subtitle: "Choose its doors, hours and guest passes.",
    screenName: "AdminTiers",
  },
  studios: {
    title: "Add your studios",
    subtitle: "The rooms that members can book.",
    screenName: "AdminStudios",
  },
  members: {
    title: "Bring in your members",
    subtitle: "Add or import them, each with a tier.",
    screenName: "AdminMembers",
  },
} as const satisfies Record<SetupStep, object>;

/** For admins only. Renders nothing until the progress has loaded, and once every step is complete. */
export default function SetupChecklist(): ReactElement | null {
  const { openScreen } = useAppNavigation();
  const { data: progress } = useEndpointQuery(setupEndpoints.getProgress, {});
  const nextStep = progress && SETUP_STEPS.find((step) => !progress[step]);
  if (!nextStep) return null;
  const completedCount = SETUP_STEPS.filter((step) => progress[step]).length;
  return (
    <Card
      title="Set up your venue"
      tone="info"
      action={
        <AppText variant="secondary">{`${completedCount} of ${SETUP_STEPS.length} done`}</AppText>
      }
    >
      <ProgressBar
        label="Setup progress"
        value={completedCount}
        max={SETUP_STEPS.length}
      />
      <DividedList>
        {SETUP_STEPS.map((step, stepIndex) => {
          const { title, subtitle, screenName } = STEP_DETAILS[step];
          return (
            <ListRow
              key={step}
              title={`${stepIndex + 1}. ${title}`}
              subtitle={subtitle}
              onPress={() => openScreen(screenName)}
            >
              {progress[step] && <Badge label="Done" tone="success" />}
              {step === nextStep && <Badge label="Next" tone="info" />}
            </ListRow>
          );
        })}
      </DividedList>
    </Card>
  );
}
