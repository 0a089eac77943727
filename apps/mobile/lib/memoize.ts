/** Caches the result of `compute` for as long as its immutable argument is alive. */
export function memoizeByIdentity<Input extends object, Result extends object | string>(
    compute: (input: Input) => Result
): (input: Input) => Result {
    const results = new WeakMap<Input, Result>();
    return (input) => {
        const cachedResult = results.get(input);
        if (cachedResult !== undefined) return cachedResult;
        const result = compute(input);
        results.set(input, result);
        return result;
    };
}
