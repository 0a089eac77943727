// Runs an upload through axios and React Native's XMLHttpRequest, down to the native module.
import { waitFor } from '@testing-library/react-native';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import Networking from 'react-native/Libraries/Network/RCTNetworking';
import NativeXmlHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';
import { files } from '../files';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
    __esModule: true,
    default: { addListener: jest.fn(), sendRequest: jest.fn() },
}));

// Jest has Node's globals in place of these, and axios reads them when it is loaded.
globalThis.FormData = NativeFormData;
globalThis.XMLHttpRequest = NativeXmlHttpRequest;
const { uploadImage } = require('@/lib/upload-image');

async function captureUploadRequest() {
    const sendRequest = jest.mocked(Networking.sendRequest).mockClear();
    uploadImage(files, 'file:///cache/crop.jpg');
    await waitFor(() => expect(sendRequest).toHaveBeenCalled());
    const [_method, _trackingName, _url, headers, body] = sendRequest.mock.calls[0];
    return { headers, body };
}

test('the file is passed by URI, name and type', async () => {
    const { body } = await captureUploadRequest();

    expect(body.getParts()).toMatchObject([
        {
            uri: 'file:///cache/crop.jpg',
            headers: {
                'content-disposition': 'form-data; name="file"; filename="crop.jpg"',
                'content-type': 'image/jpeg',
            },
        },
    ]);
});

test('the content type is left to the native module, which adds the boundary', async () => {
    const { headers } = await captureUploadRequest();

    expect(Object.keys(headers)).toEqual(['accept']);
});
