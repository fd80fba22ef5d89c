import { imageEndpoints } from "@hotcue/core/api/images";
import { Image } from "expo-image";
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from "expo-image-picker";
import { useState, type ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native";
import Button from "@/src/components/Button";
import ButtonRow from "@/src/components/ButtonRow";
import FieldFrame from "@/src/components/FieldFrame";
import { colors } from "@/src/constants/colors";
import { radii } from "@/src/constants/layout";
import { callEndpoint, resolveApiUrl } from "@/src/lib/api/client";
import { getErrorMessage } from "@/src/lib/api/errors";
import { useField, type FieldProps } from "@/src/lib/forms/useField";

/** The form's value during an upload. It fails `imageUrlSchema`, which blocks submission. */
const UPLOADING = false;

type ImageValue = string | null | typeof UPLOADING;

/** Edits the URL of an uploaded image, or null. */
export default function ImageField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  const {
    value = null,
    setValue,
    frame,
  } = useField<ImageValue, Values, Output>(props);
  const [failureMessage, setFailureMessage] = useState<string>();
  const isUploading = value === UPLOADING;
  const validationMessage =
    isUploading && frame.errorMessage
      ? "The image is still uploading. Save again when it shows here."
      : frame.errorMessage;
  const pickLabel = value ? "Replace image" : "Choose image";

  async function uploadImage(asset: ImagePickerAsset): Promise<void> {
    setFailureMessage(undefined);
    setValue(UPLOADING);
    try {
      const { url } = await callEndpoint(imageEndpoints.upload, {
        file: {
          ...asset,
          name: asset.fileName ?? "image",
          size: asset.fileSize,
        },
      });
      setValue(url);
    } catch (error) {
      setValue(value);
      setFailureMessage(getErrorMessage(error));
    }
  }

  function pickImage(): Promise<void> {
    return launchImageLibraryAsync({
      // iOS otherwise returns HEIC, which the server refuses.
      preferredAssetRepresentationMode:
        UIImagePickerPreferredAssetRepresentationMode.Compatible,
    }).then(
      ({ assets }) => assets?.[0] && uploadImage(assets[0]),
      () =>
        setFailureMessage(
          "That file couldn't be opened. Choose a JPEG, PNG or WebP image.",
        ),
    );
  }

  return (
    <FieldFrame {...frame} errorMessage={failureMessage ?? validationMessage}>
      {value ? (
        <Image
          source={resolveApiUrl(value)}
          accessibilityLabel={`${frame.label} preview`}
          contentFit="contain"
          style={styles.preview}
        />
      ) : null}
      <ButtonRow>
        <Button
          label={isUploading ? "Uploading…" : pickLabel}
          icon="image"
          variant="secondary"
          isOnlineOnly
          onPress={pickImage}
        />
        {value ? (
          <Button
            label="Remove image"
            icon="trash-2"
            variant="dangerOutline"
            onPress={() => {
              setFailureMessage(undefined);
              setValue(null);
            }}
          />
        ) : null}
      </ButtonRow>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  preview: {
    backgroundColor: colors.surfaceDark,
    borderRadius: radii.md,
    height: 180,
  },
});
