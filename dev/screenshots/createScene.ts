import type { Scene, SceneContext } from './scene';

/** Returns the names of controls, in the order in which they are pressed. */
export type ListControls = (context: SceneContext) => string[];

export async function pressControls(
  { pressControl }: SceneContext,
  names: string[],
): Promise<void> {
  for (const name of names) {
    await pressControl(name);
  }
}

/** A scene that is reached by pressing controls one after the other. */
export function createScene(
  name: string,
  account: string | undefined,
  listControls: ListControls,
): Scene {
  return { name, account, prepare: (context) => pressControls(context, listControls(context)) };
}

/** Like `createScene`, starting from the More tab. */
export function createMenuScene(name: string, account: string, listControls: ListControls): Scene {
  return createScene(name, account, (context) => [
    context.t('navigation.tabs.More'),
    ...listControls(context),
  ]);
}
