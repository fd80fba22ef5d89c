import {
  authEndpoints,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from "@hotcue/core/api/auth";
import { SECOND_MS } from "@hotcue/core/time/units";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import CodeField from "@/src/app/(auth)/signIn/CodeField";
import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import Notice from "@/src/components/Notice";
import Row from "@/src/components/Row";
import { callEndpoint } from "@/src/lib/api/client";
import { useFormSubmit } from "@/src/lib/forms/useFormSubmit";
import { useZodForm } from "@/src/lib/forms/useZodForm";
import { formatCountdown, useSecondsUntil } from "@/src/lib/time/serverTime";
import { startSession } from "@/src/lib/auth/session";
import { showToast } from "@/src/lib/ui/toast";
import { getServerTimeMs } from "@/src/stores/clock";

const RESEND_DELAY_MS = 30 * SECOND_MS;

type Props = { email: string; onChangeEmail: () => void };

export default function CodeForm({
  email,
  onChangeEmail,
}: Props): ReactElement {
  const [sentAtMs, setSentAtMs] = useState(getServerTimeMs);
  const secondsUntilResend = useSecondsUntil(sentAtMs + RESEND_DELAY_MS);
  const form = useZodForm(authEndpoints.verifyCode.body, { email, code: "" });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async (body) => {
      const { token } = await callEndpoint(authEndpoints.verifyCode, { body });
      await startSession(token);
    },
  );

  async function resendCode(): Promise<void> {
    await callEndpoint(authEndpoints.requestCode, { body: { email } });
    setSentAtMs(getServerTimeMs());
    showToast("We sent you a new code");
  }

  return (
    <>
      <AppText variant="cardTitle">Check your e-mail</AppText>
      <AppText variant="secondary">
        {`We sent a ${SIGN_IN_CODE_LENGTH}-digit code to ${email}. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
      </AppText>
      <CodeField
        control={form.control}
        name="code"
        label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        onComplete={submitForm}
      />
      <Notice tone="danger" message={errorMessage} />
      <Button
        label="Sign in"
        variant="brand"
        isLoading={isSubmitting}
        onPress={submitForm}
      />
      <Row justify="space-between" style={styles.links}>
        {secondsUntilResend > 0 ? (
          <AppText variant="secondary">{`Resend in ${formatCountdown(secondsUntilResend)}`}</AppText>
        ) : (
          <Button label="Resend code" variant="link" onPress={resendCode} />
        )}
        <Button label="Change e-mail" variant="link" onPress={onChangeEmail} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ links: { marginTop: 2 } });
