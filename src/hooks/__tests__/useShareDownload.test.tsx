import { AxiosError } from 'axios';

import { pressButton } from '../../../test/support/interactions';
import { renderWithProviders } from '../../../test/support/renderScreen';
import { Button } from '../../components/common';
import { useShareDownload } from '../useShareDownload';

function DownloadButton() {
  const { shareDownload } = useShareDownload();
  return (
    <Button
      label="Download"
      onPress={() => shareDownload('/statements/1/file', 'march.csv')}
    />
  );
}

test('explains an error response that arrives as bytes', async () => {
  const { api, services } = await renderWithProviders(<DownloadButton />);
  const data = new TextEncoder().encode(
    '{"code":"rate_limited","message":"","details":{}}',
  );
  const response = {
    status: 429,
    headers: { 'content-type': 'application/json' },
    data,
  };
  api.handleOnce('downloadStatement', () => {
    throw new AxiosError(
      'status=429',
      undefined,
      undefined,
      undefined,
      response,
    );
  });

  await pressButton('Download');

  expect(services.snackbar.showMessage).toHaveBeenCalledWith(
    expect.stringMatching(/Too many attempts/),
  );
});
