/** Runs the steps in order. One that rejects blocks no other, and the result rejects at the end. */
export async function runAllSteps(steps: (() => Promise<void>)[]): Promise<void> {
  const errors: unknown[] = [];
  for (const runStep of steps) await runStep().catch((error: unknown) => errors.push(error));
  if (errors.length > 0) throw new Error(`Steps failed: count=${errors.length}`, { cause: errors[0] });
}
