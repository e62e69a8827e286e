import { registerRootComponent } from "expo";
import "./services/browserSetup";
import { App } from "./App";

registerRootComponent(App);
