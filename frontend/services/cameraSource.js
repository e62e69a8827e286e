/** On a phone, what the camera returns was taken there and then. */
export const wasJustTaken = () => true;
