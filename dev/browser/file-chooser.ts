/** Opens the browser's file chooser. Resolves to an empty list when the user cancels. */
export function chooseFiles(options: { accept: string; multiple: boolean }): Promise<File[]> {
    const input = Object.assign(document.createElement('input'), {
        type: 'file',
        hidden: true,
        ...options,
    });
    // A detached input can be garbage-collected while its chooser is open.
    document.body.append(input);
    return new Promise((resolve) => {
        function resolveFiles(): void {
            input.remove();
            resolve(Array.from(input.files ?? []));
        }
        input.addEventListener('change', resolveFiles);
        input.addEventListener('cancel', resolveFiles);
        input.click();
    });
}
