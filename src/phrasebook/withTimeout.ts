/** Settles as `work` does, or rejects once `ms` have passed. */
export function withTimeout<T>(ms: number, work: () => Promise<T>): Promise<T> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<T>((resolve, reject) => {
    timer = setTimeout(() => reject(new Error('Timed out')), ms);
    work().then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}
