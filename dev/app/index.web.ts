import "@/src/assets/browser.css";
import { loadQrDecoder } from "@/src/lib/device/browserQrDecoder";
import { startApp } from "@/src/startApp";
import { apiUrl } from "./apiUrl.ts";

startApp({ apiUrl, loadQrDecoder });
