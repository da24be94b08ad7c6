import { createObservableValue, type ObservableValue } from './observableValue';

/** After a longer dialog, the phone has probably been locked or handed over meanwhile. */
const MAX_DIALOG_DURATION_MS = 300_000;

/** Its value is true from a correct answer at the parent gate until it is revoked. */
export interface ParentPass extends ObservableValue<boolean> {
  grantPass: () => void;
  revokePass: () => void;
  /** Revokes the pass, unless the cause is a dialog opened through `keepPassDuring`. */
  handleBackground: () => void;
  /** Android reports a system dialog or picker as the background, which must not end the pass. */
  keepPassDuring: <Result>(openSystemDialog: () => Promise<Result>) => Promise<Result>;
}

export function createParentPass(getWallTimeMs: () => number): ParentPass {
  const { getSnapshot, subscribe, setValue } = createObservableValue(false);
  let openDialogCount = 0;

  return {
    getSnapshot,
    subscribe,
    grantPass: () => setValue(true),
    revokePass: () => setValue(false),
    handleBackground() {
      if (openDialogCount === 0) setValue(false);
    },
    async keepPassDuring(openSystemDialog) {
      const openedAtMs = getWallTimeMs();
      openDialogCount += 1;
      try {
        return await openSystemDialog();
      } finally {
        openDialogCount -= 1;
        if (getWallTimeMs() - openedAtMs > MAX_DIALOG_DURATION_MS) setValue(false);
      }
    },
  };
}
