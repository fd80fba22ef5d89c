import { startApp } from "@/src/startApp";
import { apiUrl } from "./apiUrl.ts";

startApp({ apiUrl });
