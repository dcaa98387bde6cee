const waiting: (() => void)[] = [];

/**
 * Runs `update` once the tap's own frame is painted, in one render with all others that wait.
 * A transition would start again with each answer from the database and the server.
 */
export const afterPaint = (update: () => void): void => {
  if (waiting.push(update) === 1) {
    requestAnimationFrame(() =>
      setTimeout(() => waiting.splice(0).forEach(each => each())),
    );
  }
};
