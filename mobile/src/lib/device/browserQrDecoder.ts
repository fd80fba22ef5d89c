import { Asset } from "expo-asset";
import decoderAsset from "zxing-wasm/reader/zxing_reader.wasm";

/** Points the decoder that expo-camera imports at our own copy of its WebAssembly, instead of a CDN. */
export async function loadQrDecoder(): Promise<void> {
  const { prepareZXingModule } = await import("barcode-detector");
  await prepareZXingModule({
    overrides: { locateFile: () => Asset.fromModule(decoderAsset).uri },
    fireImmediately: true,
  });
}
