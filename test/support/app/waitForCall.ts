/** Resolves once the next call of `target[methodName]` has finished. */
export function waitForCall<Name extends string>(
	target: Record<NoInfer<Name>, (...methodArguments: never[]) => Promise<void>>,
	methodName: Name,
): Promise<void> {
	const method = target[methodName];
	return new Promise((resolve) => {
		target[methodName] = (...methodArguments) => method.apply(target, methodArguments).then(resolve);
	});
}
