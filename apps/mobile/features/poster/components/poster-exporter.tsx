import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useBackButton } from '@/components/use-back-button';
import { useServices } from '@/services/context';
import { ImageQueueContext, useImageQueue } from '../hooks/use-image-queue';
import type { PosterContent } from '../rules/content';
import { getExportSize } from '../rules/geometry';
import { countImageProblems, type ImageProblems, isLoadSettled } from '../rules/image-queue';
import type { PosterDraft } from '../rules/poster';
import { savePoster } from '../store';
import { PosterCanvas } from './canvas/poster-canvas';
import { ExportImage } from './export-image';
import { ExportProgress } from './export-progress';

export type ExportJob = { posterId: string; draft: PosterDraft; content: PosterContent };

export type ExportResult =
    { status: 'saved'; imageProblems: ImageProblems } | { status: 'failed' | 'cancelled' };

type PosterExporterProps = { job: ExportJob; onFinish: (result: ExportResult) => void };

/** Native views are mounted and drawn on the UI thread, a frame after React commits them. */
async function waitForNativeDraw(): Promise<void> {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
}

/** While mounted, draws `job` off screen, waits for its images, then captures and saves it. */
export function PosterExporter({ job, onFinish }: PosterExporterProps): ReactElement {
    const { viewCapture, files } = useServices();
    const canvasRef = useRef<View>(null);
    const queue = useImageQueue(job.content.pieces);
    const settledCount = queue.loads.filter(isLoadSettled).length;
    const areImagesSettled = settledCount === queue.loads.length;
    const exportSize = getExportSize(job.draft.size);

    const exportPoster = useEffectEvent(async (signal: AbortSignal): Promise<ExportResult> => {
        await waitForNativeDraw();
        if (!canvasRef.current) return { status: 'cancelled' };
        const imageUri = await viewCapture.captureView(canvasRef.current, exportSize);
        if (signal.aborted) return { status: 'cancelled' };
        await savePoster(files, job.posterId, job.draft, imageUri);
        return { status: 'saved', imageProblems: countImageProblems(queue.loads) };
    });
    const reportResult = useEffectEvent(onFinish);

    useEffect(() => {
        if (!areImagesSettled) return;
        const controller = new AbortController();
        exportPoster(controller.signal)
            .catch((): ExportResult => ({ status: 'failed' }))
            .then((result) => {
                if (!controller.signal.aborted) reportResult(result);
            });
        return () => controller.abort();
    }, [areImagesSettled]);

    const cancelExport = (): void => onFinish({ status: 'cancelled' });
    useBackButton(true, cancelExport);

    return (
        <View aria-modal style={[StyleSheet.absoluteFill, styles.overlay]}>
            <View aria-hidden style={styles.offScreen}>
                <ImageQueueContext value={queue}>
                    <PosterCanvas
                        ref={canvasRef}
                        title={job.draft.title}
                        content={job.content}
                        // A capture does not redraw at a higher resolution, so the view has the export's pixel size.
                        width={exportSize.width / PixelRatio.get()}
                        PieceImage={ExportImage}
                    />
                </ImageQueueContext>
            </View>
            <ExportProgress
                settledCount={settledCount}
                totalCount={queue.loads.length}
                onCancel={cancelExport}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    overlay: { overflow: 'hidden' },
    offScreen: { position: 'absolute', left: '100%' },
});
