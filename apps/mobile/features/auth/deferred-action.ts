type Action = () => void;

let deferredAction: Action | null = null;

/** Holds the tap that led a visitor to sign-in. */
export function deferAction(action: Action): void {
    deferredAction = action;
}

/** Returns the held action, if any, and clears it. */
export function takeDeferredAction(): Action | null {
    const action = deferredAction;
    deferredAction = null;
    return action;
}
