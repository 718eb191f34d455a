import { act, waitFor } from '@testing-library/react-native';
import { setTimeout } from 'node:timers/promises';
import { useState } from 'react';

import { useStudyPreview } from '../../../src/hooks/studies/useStudyPreview';
import { renderScreenHook } from '../../support/render';
import { buildLevelCalculation, LEVEL_INPUTS } from '../../support/studies';

const PREVIEW_ROUTE = 'POST /studies/preview';

const echoInputs = ({ body }) => buildLevelCalculation({ inputs: body.inputs });

async function renderPreview() {
  const rendered = await renderScreenHook(
    () => {
      const [heightM, setHeightM] = useState(10);
      const definition = heightM && { kind: 'level', inputs: { ...LEVEL_INPUTS, heightM } };
      return { ...useStudyPreview(definition), setHeightM };
    },
    { routes: { [PREVIEW_ROUTE]: echoInputs } },
  );
  const getShownHeight = () => rendered.result.current.calculation?.inputs.heightM;
  await waitFor(() => expect(getShownHeight()).toBe(10));
  return {
    ...rendered,
    getShownHeight,
    setHeight: (heightM) => act(() => rendered.result.current.setHeightM(heightM)),
  };
}

test('a late reply does not replace a newer one', async () => {
  const { server, setHeight, getShownHeight } = await renderPreview();
  let sendLateReply;
  server.setRoutes({
    [PREVIEW_ROUTE]: (request) =>
      new Promise((resolve) => (sendLateReply = () => resolve(echoInputs(request)))),
  });
  setHeight(11);
  await waitFor(() => expect(sendLateReply).toBeDefined());
  server.setRoutes({ [PREVIEW_ROUTE]: echoInputs });
  setHeight(12);
  await waitFor(() => expect(getShownHeight()).toBe(12));

  sendLateReply();
  await act(() => setTimeout(50));

  expect(getShownHeight()).toBe(12);
});

test('the previous result is marked as updating as soon as the inputs change', async () => {
  const { result, setHeight } = await renderPreview();

  setHeight(11);

  expect(result.current.isUpdating).toBe(true);
});

test('there is no result while the inputs are incomplete', async () => {
  const { setHeight, getShownHeight } = await renderPreview();

  setHeight(undefined);

  expect(getShownHeight()).toBeUndefined();
});

test('inputs changed offline have no result until the connection returns', async () => {
  const { setHeight, getShownHeight, setAirplaneMode } = await renderPreview();
  setAirplaneMode(true);
  setHeight(11);
  await waitFor(() => expect(getShownHeight()).toBeUndefined());

  setAirplaneMode(false);

  await waitFor(() => expect(getShownHeight()).toBe(11));
});
