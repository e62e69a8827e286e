// A phone app is installed whole, and needs nothing here. See browserSetup.web.js.
export {};
