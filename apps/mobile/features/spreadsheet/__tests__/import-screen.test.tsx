import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '@/test';
import { MAX_SPREADSHEET_BYTES } from '../rules/columns';
import { ImportScreen } from '../screens/import-screen';

async function pickFile(bytes: Uint8Array, byteCount = bytes.length) {
    const { services } = await renderScreen(ImportScreen);
    services.files.pickDocument.mockResolvedValue({
        uri: 'file:///list.csv',
        name: 'list.csv',
        byteCount,
    });
    services.files.readBytes.mockResolvedValue(bytes);
    await userEvent.press(screen.getByRole('button', { name: 'Choose a file' }));
    return services;
}

function encodeText(text: string) {
    return new TextEncoder().encode(text);
}

test('an oversized file is refused without being read', async () => {
    const { files } = await pickFile(new Uint8Array(), MAX_SPREADSHEET_BYTES + 1);
    expect(await screen.findByText(/larger than 10 MB. Split it/)).toBeVisible();
    expect(files.readBytes).not.toHaveBeenCalled();
});

test.each([
    ['in GBK', Uint8Array.of(0xc3, 0xfb, 0xb3, 0xc6), /save it as “CSV UTF-8”/],
    ['with only a header', encodeText('Name,Qty\n'), /no figures in it/],
    ['with an unclosed quote', encodeText('Name,Qty\nFox,1\n"Owl,1\n'), /Line 3 has a stray/],
])('a file %s gets its cause and remedy', async (_, bytes, message) => {
    await pickFile(bytes);
    expect(await screen.findByText(message)).toBeVisible();
});

test('the preview is disabled until a column holds the names', async () => {
    await pickFile(encodeText('Fox,1\nOwl,2\n'));
    expect(await screen.findByRole('button', { name: 'Preview' })).toBeDisabled();
});

test('repeating the series is offered for a file with a blank series cell', async () => {
    await pickFile(encodeText('Series,Name\nAnimal,Fox\n,Owl\n'));
    expect(
        await screen.findByRole('switch', { name: 'Repeat the series above' })
    ).not.toBeChecked();
});
