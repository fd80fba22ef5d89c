import { useState, type ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { useDebouncedCallback } from "use-debounce";
import Icon from "@/src/components/Icon";
import IconButton from "@/src/components/IconButton";
import { colors } from "@/src/constants/colors";
import { inputStyles } from "@/src/constants/inputStyles";
import { MIN_TARGET_SIZE } from "@/src/constants/layout";

const DEBOUNCE_MS = 250;

type Props = {
  placeholder: string;
  /** Receives the trimmed text once typing pauses. */
  onSearch: (text: string) => void;
  autoFocus?: boolean;
};

export default function SearchBar({
  placeholder,
  onSearch,
  autoFocus,
}: Props): ReactElement {
  const [text, setText] = useState("");
  const scheduleSearch = useDebouncedCallback(onSearch, DEBOUNCE_MS, {
    debounceOnServer: true,
  });

  function changeText(nextText: string): void {
    setText(nextText);
    scheduleSearch(nextText.trim());
  }

  return (
    <View style={styles.bar}>
      <TextInput
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        value={text}
        onChangeText={changeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[
          inputStyles.box,
          inputStyles.text,
          styles.input,
          text !== "" && styles.clearableInput,
        ]}
      />
      <View style={styles.searchIcon}>
        <Icon name="search" size={20} color="textSecondary" />
      </View>
      {text !== "" && (
        <View style={styles.clearButton}>
          <IconButton
            icon="x"
            label="Clear search"
            color="textSecondary"
            onPress={() => changeText("")}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: "center" },
  input: { borderColor: colors.border, paddingLeft: MIN_TARGET_SIZE },
  clearableInput: { paddingRight: MIN_TARGET_SIZE },
  searchIcon: { left: 14, pointerEvents: "none", position: "absolute" },
  clearButton: { position: "absolute", right: 2 },
});
