import { phone } from "./phone";

const show = message => phone.toasts.push(message);

export const toast = Object.assign(show, { error: show, remove: () => undefined });
export const ToastPosition = { TOP: 1, BOTTOM: 2 };
export const Toasts = () => null;
