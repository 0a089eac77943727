import { createContext, useContext } from 'react';
import { POSTER_PALETTES, type PosterPalette } from '../../rules/palettes';

type Canvas = {
    /** Points per layout unit. */
    scale: number;
    palette: PosterPalette;
};

export const CanvasContext = createContext<Canvas>({ scale: 1, palette: POSTER_PALETTES.pink });

export function useCanvas(): Canvas {
    return useContext(CanvasContext);
}
