import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { viewCapture } from '../view-capture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const POSTER_SIZE = { width: 2160, height: 2700 };

beforeEach(() => {
    jest.mocked(captureRef).mockResolvedValue(
        Platform.OS === 'ios' ? '/tmp/capture.png' : 'file:///tmp/capture.png'
    );
});

test.each([2, 2.625, 3])('the PNG has the requested size at pixel ratio %d', async (pixelRatio) => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);

    await viewCapture.captureView({}, POSTER_SIZE);

    const { width, height } = jest.mocked(captureRef).mock.calls[0][1];
    // iOS renders at the screen's scale; Android scales the bitmap to the given size.
    const rendererScale = Platform.OS === 'ios' ? pixelRatio : 1;
    expect(width * rendererScale).toBeCloseTo(2160);
    expect(height * rendererScale).toBeCloseTo(2700);
});

test('returns a file URI', async () => {
    expect(await viewCapture.captureView({}, POSTER_SIZE)).toBe('file:///tmp/capture.png');
});
