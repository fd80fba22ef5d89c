import "@/src/lib/startup/configureZod";
import "@/src/assets/browser.css";
import { loadQrDecoder } from "@/src/lib/device/browserQrDecoder";
import { startApp } from "@/src/startApp";

startApp({
  apiUrl: window.location.origin,
  loadQrDecoder,
});
