import * as z from "zod";

// zod would compile its schemas as they are declared, which the web page's security policy forbids.
z.config({ jitless: true });
