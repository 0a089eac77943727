import { useEffect, useState } from 'react';
import { useServices } from '@/services/context';

/** Returns the URI of a stored poster: undefined during the lookup, null if the file is gone. */
export function usePosterFile(filePath: string): string | null | undefined {
    const { files } = useServices();
    const [urisByPath, setUrisByPath] = useState<Record<string, string | null>>({});
    useEffect(() => {
        files
            .findStoredFile(filePath)
            .catch(() => null)
            .then((uri) => setUrisByPath((uris) => ({ ...uris, [filePath]: uri })));
    }, [files, filePath]);
    return urisByPath[filePath];
}
