import { AppState } from 'react-native';

export function onForeground(listener: () => void): () => void {
    const subscription = AppState.addEventListener('change', (status) => {
        if (status === 'active') listener();
    });
    return () => subscription.remove();
}
