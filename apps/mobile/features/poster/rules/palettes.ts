import { mixColors } from '@/theme/colors';
import type { PosterBackground } from './poster';

const WHITE = '#FFFFFF';

/** Colours that are the same on every background. */
export const POSTER_COLORS = { photoFrame: WHITE, highlight: WHITE, shadow: '#000000' } as const;

type BaseColors = { background: string; card: string; accent: string; text: string };

export type PosterPalette = BaseColors & {
    mutedText: string;
    lightAccent: string;
    darkAccent: string;
    faintAccent: string;
};

function createPalette(colors: BaseColors): PosterPalette {
    return {
        ...colors,
        mutedText: mixColors(colors.text, colors.background, 0.26),
        lightAccent: mixColors(colors.accent, WHITE, 0.3),
        darkAccent: mixColors(colors.accent, POSTER_COLORS.shadow, 0.16),
        faintAccent: mixColors(colors.background, colors.accent, 0.32),
    };
}

export const POSTER_PALETTES: Record<PosterBackground, PosterPalette> = {
    pink: createPalette({
        background: '#FFD3DC',
        card: '#FFF3F5',
        accent: '#F29BB0',
        text: '#3D0F1E',
    }),
    cream: createPalette({
        background: '#FBE7CF',
        card: '#FFF8EE',
        accent: '#D6A266',
        text: '#3F230C',
    }),
    lemon: createPalette({
        background: '#FFF0B3',
        card: '#FFFBE8',
        accent: '#F0C552',
        text: '#3A2C05',
    }),
    mint: createPalette({
        background: '#CDEFE6',
        card: '#F1FBF8',
        accent: '#7CC9B4',
        text: '#0C332B',
    }),
    sky: createPalette({
        background: '#CFE3FF',
        card: '#F2F7FF',
        accent: '#8DB4F0',
        text: '#0F2547',
    }),
    lilac: createPalette({
        background: '#E1D7FF',
        card: '#F7F4FF',
        accent: '#B3A0F0',
        text: '#26164F',
    }),
    midnight: createPalette({
        background: '#23205A',
        card: '#37327F',
        accent: '#564FBC',
        text: WHITE,
    }),
    black: createPalette({
        background: '#111111',
        card: '#28282B',
        accent: '#4E4E56',
        text: WHITE,
    }),
};
