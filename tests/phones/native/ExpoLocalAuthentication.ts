import { phoneState } from '../support/phone';

type Result = { success: true } | { success: false; error: string };

/** A prompt stays open until the test takes it out of `prompts` and answers it. */
export const authentication = phoneState(() => ({
  hasPasscode: true,
  prompts: [] as ((result: Result) => void)[],
}));

export default {
  getEnrolledLevelAsync: async () => (authentication.hasPasscode ? 1 : 0),
  authenticateAsync: () => new Promise<Result>((answer) => authentication.prompts.push(answer)),
};
