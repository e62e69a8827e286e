// A file system may round its times down.
const SLACK = 2000;

/**
 * Asked for the camera, a desk's browser shows a file chooser, and a phone's may offer one. So a
 * photo counts as taken only if this browser has a camera to open, and the file is new.
 */
export const wasJustTaken = ({ file }, openedAt) =>
	"capture" in HTMLInputElement.prototype && file.lastModified >= openedAt - SLACK;
