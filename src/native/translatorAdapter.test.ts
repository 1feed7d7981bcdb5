import { createTranslatorAdapter } from './translatorAdapter';

function createTranslator(downloadedModels) {
  const downloadModel = jest.fn().mockResolvedValue(undefined);
  const translator = createTranslatorAdapter({
    downloadModel,
    listDownloadedModels: async () => downloadedModels,
  });
  return { translator, downloadModel };
}

it.each([[['de']], [['en', 'de']]])('lists English once when ML Kit reports %j', async (models) => {
  const { translator } = createTranslator(models);
  expect(await translator.listDownloadedModels()).toEqual(['en', 'de']);
});

it.each([true, false])(
  'downloads an absent model with isWifiRequired %s',
  async (isWifiRequired) => {
    const { translator, downloadModel } = createTranslator(['de']);
    await translator.ensureModel('ja', { isWifiRequired });
    expect(downloadModel.mock.calls).toEqual([['ja', isWifiRequired]]);
  },
);

it.each(['en', 'de'])('requests no download for the present model %s', async (language) => {
  const { translator, downloadModel } = createTranslator(['de']);
  await translator.ensureModel(language, { isWifiRequired: true });
  expect(downloadModel).not.toHaveBeenCalled();
});

it('rejects when the download fails', async () => {
  const { translator, downloadModel } = createTranslator([]);
  downloadModel.mockRejectedValue({ code: 'translation-failed' });
  await expect(translator.ensureModel('ja', { isWifiRequired: false })).rejects.toEqual({
    code: 'translation-failed',
  });
});
