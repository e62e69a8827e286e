import { Component } from "react";
import { StoppedScreen } from "../screens/common/WaitingScreens";
import { forgetScreenAddress } from "../services/address";

/** A screen that fails to draw must not leave a blank page, or stop the queue. */
export class CrashGuard extends Component {
	state = { error: null };

	static getDerivedStateFromError(error) {
		return { error };
	}

	restart = () => {
		forgetScreenAddress();
		this.setState({ error: null });
	};

	render() {
		if (!this.state.error) return this.props.children;
		return (
			<StoppedScreen
				title="This screen could not be shown"
				message={`Your work is saved, and is still being sent. (${this.state.error.message})`}
				action={{ label: "Go to the first screen", onPress: this.restart }}
			/>
		);
	}
}
