// Not .tsx: Metro would take host.ts before it.

import { MAIN_KEYS } from "@paper-tape/common/tape/keypad";
import { facesOf, WIDGET_NAME } from "@paper-tape/common/widget/face";
import { currentState, recordAfterKey } from "@paper-tape/common/widget/press";
import {
  encodeState,
  findState,
  type FoundState,
  recordName,
  type WidgetState,
} from "@paper-tape/common/widget/state";
import { createElement } from "react";
import { NativeModules } from "react-native";
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetTaskHandler,
} from "react-native-android-widget";

import { storage } from "@/device/storage";
import { STORAGE_KEYS } from "@/device/storageKeys";
import { useEntitlement } from "@/state/entitlement";
import { createQueue } from "@/state/queue";
import { useSettings } from "@/state/settings";

import { AndroidLayout } from "../components/AndroidLayout";
import { currentLook } from "./look";
import { readReceipt } from "./receipt";
import type { WidgetHost } from "./widgetHost";

/** Each key is a task of its own, and they overlap when keys come quickly. */
const inOrder = createQueue();
const keyListeners = new Set<() => void>();

const readState = async (records: string[] = []): Promise<FoundState> => {
  const key = STORAGE_KEYS.widget + recordName(records.length);
  const record = await storage.getItem(key);
  return record === null ? findState(records) : readState([...records, record]);
};

/** Every copy of the widget on the home screen shows the one state. */
const draw = (state: WidgetState): Promise<void> =>
  requestWidgetUpdate({
    widgetName: WIDGET_NAME,
    renderWidget: () => {
      const { light, dark } = facesOf(state, currentLook());
      return {
        light: createElement(AndroidLayout, light),
        dark: createElement(AndroidLayout, dark),
      };
    },
  });

/** Runs whether or not the app is open. A key shows only once it is stored. */
const handleTask: WidgetTaskHandler = ({ clickAction }) =>
  inOrder(async () => {
    const [found, receipt] = await Promise.all([
      readState(),
      readReceipt(),
      useSettings.load(),
      useEntitlement.load(),
    ]);
    const key = MAIN_KEYS.flat().find((name) => name === clickAction);
    if (!key) return draw(currentState(found, receipt));

    const { name, state } = recordAfterKey(found, receipt, key);
    await storage.setItem(STORAGE_KEYS.widget + name, encodeState(state));
    for (const listener of keyListeners) listener();
    await draw(state);
  });

const androidHost: WidgetHost = {
  read: () => inOrder(readState),
  show: (receipt) =>
    inOrder(async () => draw(currentState(await readState(), receipt))),
  register: () => registerWidgetTaskHandler(handleTask),
  watchKeys: (onKey) => {
    keyListeners.add(onKey);
    return () => keyListeners.delete(onKey);
  },
};

/** Expo Go has no widget. */
export const host = NativeModules.AndroidWidget ? androidHost : undefined;
