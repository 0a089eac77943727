import * as tf from '@tensorflow/tfjs';
import '@tensorflow/tfjs-backend-wasm';
import { MobileNetV2MidModel } from 'nsfwjs/models/mobilenet_v2_mid';
import type { RawImage } from './raw-image';

const NODE_SCOPE =
    'StatefulPartitionedCall/sequential/keras_layer/StatefulPartitionedCall/StatefulPartitionedCall/StatefulPartitionedCall/predict';
/** This node takes values from -1 to 1 at any image size; the graph's input is fixed at 224 px. */
const INPUT_NODE = `${NODE_SCOPE}/hub_input/Sub`;

export type Network = {
    /** Returns the activations, [height, width, channel], of each layer for an RGB image. */
    computeFeatureMaps(image: RawImage, layerNames: string[]): tf.Tensor3D[];
};

async function loadGraphModel(): Promise<tf.GraphModel<tf.io.IOHandlerSync>> {
    const { default: modelJson } = await MobileNetV2MidModel.modelJson();
    const shards = await Promise.all(
        MobileNetV2MidModel.weightBundles.map((importShard) => importShard())
    );
    const weights = Buffer.concat(shards.map((shard) => Buffer.from(shard.default, 'base64')));
    return tf.loadGraphModelSync([modelJson, new Uint8Array(weights).buffer]);
}

/** Loads MobileNetV2 on the WebAssembly backend. */
export async function loadNetwork(): Promise<Network> {
    await tf.setBackend('wasm');
    const model = await loadGraphModel();

    return {
        computeFeatureMaps({ data, width, height }: RawImage, layerNames: string[]): tf.Tensor3D[] {
            return tf.tidy(() => {
                const pixels = tf.tensor4d(new Float32Array(data), [1, height, width, 3]);
                const outputs = model.execute(
                    { [INPUT_NODE]: pixels.div(127.5).sub(1) },
                    layerNames.map((layerName) => `${NODE_SCOPE}/MobilenetV2/${layerName}`)
                );
                return [outputs].flat().map((output) => output.squeeze<tf.Tensor3D>([0]));
            });
        },
    };
}
