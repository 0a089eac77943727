import type { Brand } from '@boxling/contract';
import type { ReactElement } from 'react';
import { Monogram } from '@/components/monogram';
import { RemoteImage } from '@/components/remote-image';
import { useTheme } from '@/theme';

export function BrandLogo({ brand, size }: { brand: Brand; size: number }): ReactElement {
    const { colors } = useTheme();
    return (
        <RemoteImage
            url={brand.logoUrl}
            contentFit="contain"
            fallback={<Monogram name={brand.name} size={size} />}
            style={{
                width: size,
                height: size,
                borderRadius: size / 4,
                backgroundColor: colors.inset,
            }}
        />
    );
}
