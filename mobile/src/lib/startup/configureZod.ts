import { z } from "zod";

// Must run before any schema is created: zod otherwise probes `new Function`,
// which the content security policy reports as a violation.
z.config({ jitless: true });
