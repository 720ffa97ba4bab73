import { transformSync } from '@babel/core';

import { jobHost } from '@jobs/index';
import { packValue } from '@jobs/packedValue';
import { DEFAULT_PARAMS } from '@model/project';

import { runHermes } from '../../dev/hermes/runHermes';
import { createWorkletModule } from '../../scripts/bundleJobs';

/** Source text, so that both engines run the same lines. It hashes every array of the stored map. */
const GENERATE_SOURCE = `(function (host, inputJson) {
  var result = host.runJob('generateMap', inputJson, { onProgress: function () {}, isCancelled: function () { return false; } });
  if (result.failure) throw new Error(result.failure.stack);
  var output = JSON.parse(result.json);
  var attachments = output.attachmentPaths.map(function (path, index) {
    var attachment = host.takeAttachment(index);
    if (path[1] !== 'map') return null;
    if (!ArrayBuffer.isView(attachment)) return attachment;
    var bytes = new Uint8Array(attachment.slice().buffer);
    var hash = 0;
    for (var offset = 0; offset < bytes.length; offset++) hash = (Math.imul(hash, 16777619) ^ bytes[offset]) >>> 0;
    return { path: path, hash: hash };
  });
  return JSON.stringify({ name: output.value.name, map: output.value.map, attachments: attachments });
})`;

/** Compiles the generated module as Metro does, and returns its worklet. */
function compileWorklet() {
  const { code } = transformSync(createWorkletModule(), {
    filename: __filename,
    configFile: false,
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', platform: 'ios' },
    compact: true,
  });
  const moduleExports = {};
  new Function('exports', 'global', code)(moduleExports, globalThis);
  return moduleExports.loadJobHost;
}

let worklet;

beforeAll(() => {
  // Babel logs a note about any file over 500 KB.
  jest.spyOn(console, 'error').mockImplementation();
  worklet = compileWorklet();
});

test('the worklet captures nothing', () => {
  expect(worklet.__closure).toEqual({});
});

test.each(['en', 'ko'])(
  'the worklet generates the same %s map on Hermes as the source does on Node',
  (nameLanguage) => {
    const params = { ...DEFAULT_PARAMS, seed: 42, size: 'small', windDirDeg: 203 };
    const { json } = packValue({ mode: 'random', params, nameLanguage });
    const { stdout } = runHermes(
      `print(${GENERATE_SOURCE}((${worklet.__initData.code})(), ${JSON.stringify(json)}));`,
    );
    const nodeOutput = new Function(`return ${GENERATE_SOURCE}`)()(jobHost, json);
    expect(JSON.parse(stdout)).toEqual(JSON.parse(nodeOutput));
  },
);
