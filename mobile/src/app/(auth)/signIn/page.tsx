import { StatusBar } from "expo-status-bar";
import { useState, type ReactElement } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import CodeForm from "@/src/app/(auth)/signIn/CodeForm";
import EmailForm from "@/src/app/(auth)/signIn/EmailForm";
import AppText from "@/src/components/AppText";
import Logo from "@/src/components/Logo";
import Touchable from "@/src/components/Touchable";
import { colors } from "@/src/constants/colors";
import { radii, spacing } from "@/src/constants/layout";
import { openPrivacyPolicy } from "@/src/lib/resources/privacyPolicy";
import { useLayout } from "@/src/lib/ui/useLayout";

export default function SignInPage(): ReactElement {
  const { isCompact } = useLayout();
  const [{ email, isCodeSent }, setProgress] = useState({
    email: "",
    isCodeSent: false,
  });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <StatusBar style="light" />
      <SafeAreaView style={styles.page}>
        <ScrollView
          role="main"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            !isCompact && styles.centered,
          ]}
        >
          <Logo size={42} color="textInverse" />
          <AppText variant="hero" color="textInverse" style={styles.tagline}>
            Your card, tickets and studio doors in one app.
          </AppText>
          <View style={styles.panel}>
            {isCodeSent ? (
              <CodeForm
                email={email}
                onChangeEmail={() => setProgress({ email, isCodeSent: false })}
              />
            ) : (
              <EmailForm
                initialEmail={email}
                onCodeSent={(sentEmail) =>
                  setProgress({ email: sentEmail, isCodeSent: true })
                }
              />
            )}
          </View>
          <Touchable
            role="button"
            onPress={openPrivacyPolicy}
            style={styles.privacyLink}
          >
            <AppText
              variant="secondary"
              color="border"
              style={styles.privacyText}
            >
              Privacy policy
            </AppText>
          </Touchable>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.surfaceDark, flex: 1 },
  content: {
    alignSelf: "center",
    flexGrow: 1,
    gap: spacing.lg,
    maxWidth: 440,
    padding: 20,
    paddingTop: 64,
    width: "100%",
  },
  centered: { justifyContent: "center", paddingTop: 20 },
  tagline: {
    fontSize: 24,
    fontWeight: "400",
    marginBottom: spacing.md,
    maxWidth: 290,
  },
  panel: {
    backgroundColor: colors.surface,
    borderRadius: radii.lg,
    gap: 14,
    padding: 20,
  },
  privacyLink: { alignSelf: "center", padding: 13 },
  privacyText: { textDecorationLine: "underline" },
});
