import type { ReactElement, ReactNode } from 'react';
import { OverlayHost } from '@/components/overlay-host';
import { SeriesCelebration } from '@/features/catalogue';
import { PushListener } from '@/features/profile';

/** Surrounds the root stack, inside the navigation container: overlays here can navigate. */
export function RootLayout({ children }: { children: ReactNode }): ReactElement {
    return (
        <OverlayHost>
            {children}
            <SeriesCelebration />
            <PushListener />
        </OverlayHost>
    );
}
