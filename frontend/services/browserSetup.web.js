import { config } from "zod";

// The content policy forbids eval, which zod would otherwise try.
config({ jitless: true });

if (!__DEV__) navigator.serviceWorker?.register("/app/service-worker.js").catch(console.warn);

// Without this, a browser that is short of space may evict the queue.
navigator.storage?.persist?.();
