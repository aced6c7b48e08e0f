import { DEFAULT_FORMAT } from "@paper-tape/common/format/formatNumber";
import { linesOf } from "@paper-tape/common/tape/tape";
import { play } from "@paper-tape/common/testing/steps";
import fc from "fast-check";

import { useCards } from "@/state/sheets/cards";
import { createSheet, deleteSheet, loadedSheet } from "@/state/sheets/library";
import { decodeSheet } from "@/state/sheets/sheet";
import { flushWrites } from "@/state/writeQueue";
import { disk } from "@/testing/fakeStorage";

import { callRelay, FAULTS, network } from "../testing/network";
import { openDraft } from "./drafts";
import { createLink, stopLink } from "./ownLink";
import { getLink } from "./relay";
import { digestOf } from "./snapshots";
import { loadFromLink, saveToLink, statusOf } from "./sync";

const OFFLINE = "You're offline — links need a connection.";
const UNAVAILABLE = /isn't answering properly/;

const newSheet = (steps = "4 + 6 =") =>
  createSheet({ name: "March", state: play(steps).state });
const typeOn = (sheet, steps) =>
  sheet.setState({ state: play(steps, sheet.getState().state).state });
const operandsOf = (sheet) =>
  linesOf(sheet.getState().state.tape).map(({ operand }) => operand);

const create = (sheet) => createLink(sheet, DEFAULT_FORMAT);
const update = (sheet, access = sheet.getState().link) =>
  saveToLink(sheet, DEFAULT_FORMAT, access);
const read = (linkId) => callRelay("GET", `/links/${linkId}`);
const operandsAt = async (linkId) =>
  (await read(linkId)).snapshot.lines.map(({ operand }) => operand);
const failOn = (method, fault) => {
  network.fault = (config) => config.method === method && fault;
};
const storedSheet = (id) =>
  decodeSheet(id, disk.records.get(`paper-tape/sheet/${id}`) ?? "")?.sheet;

const sharedSheet = async () => {
  const sheet = newSheet();
  await create(sheet);
  return { sheet, link: sheet.getState().link };
};

afterEach(async () => {
  disk.intercept = undefined;
  await flushWrites();
  for (const id of Object.keys(useCards.getState().cards))
    await deleteSheet(id);
});

test("a try made offline leaves the sheet exactly as it was", async () => {
  const sheet = newSheet();
  const before = sheet.getState();
  network.fault = () => FAULTS.offline;
  await expect(create(sheet)).rejects.toThrow(OFFLINE);
  expect(sheet.getState()).toBe(before);
});

test("the token is on disk before the upload, and every call may take 10 s", async () => {
  const sheet = newSheet();
  let tokenOnDisk;
  failOn("post", (deliver) => {
    tokenOnDisk = storedSheet(sheet.getState().id).link.ownerToken;
    return deliver();
  });
  await create(sheet);
  expect(tokenOnDisk).toBe(sheet.getState().link.ownerToken);
  expect(network.requests.map(({ timeout }) => timeout)).toEqual([1e4, 1e4]);
});

test("nothing is uploaded when the token can't be stored", async () => {
  const sheet = newSheet();
  disk.intercept = () => Promise.reject(new Error("full"));
  await expect(create(sheet)).rejects.toThrow(/storage/);
  expect(network.made.size).toBe(0);
  expect(sheet.getState().link).toBeUndefined();
});

test("nothing is uploaded for a sheet that is deleted meanwhile", async () => {
  const sheet = newSheet();
  failOn("get", async (deliver) => {
    await deleteSheet(sheet.getState().id);
    return deliver();
  });
  await create(sheet);
  expect(network.made.size).toBe(0);
});

test("stopping an unanswered link sends none of the sheet again", async () => {
  const sheet = newSheet("4321 =");
  failOn("post", FAULTS.lostReply);
  await expect(create(sheet)).rejects.toThrow(OFFLINE);
  network.fault = undefined;
  network.requests = [];
  await stopLink(sheet);
  expect(JSON.parse(network.requests[0].data).snapshot.lines).toEqual([]);
  expect((await read([...network.made][0])).status).toBe(404);
});

test.each(["serverError", "gatewayTimeout", "portal", "portalNotFound"])(
  "%s is not taken for the relay's answer",
  async (fault) => {
    const { sheet, link } = await sharedSheet();
    network.fault = () => FAULTS[fault];
    await expect(getLink(link.linkId)).rejects.toThrow(UNAVAILABLE);
    await expect(update(sheet)).rejects.toThrow(UNAVAILABLE);
    await expect(stopLink(sheet)).rejects.toThrow(UNAVAILABLE);
    expect(sheet.getState().link).toEqual(link);
  },
);

test("the relay's reason for a refusal reaches the user", async () => {
  const { sheet, link } = await sharedSheet();
  await expect(update(sheet, { ...link, editToken: "wrong" })).rejects.toThrow(
    "That edit token doesn't belong to this link.",
  );
});

test("a link id can't lead a request elsewhere", async () => {
  await expect(getLink("../health")).rejects.toThrow(/no longer shared/);
  expect(network.requests).toEqual([]);
});

test("whatever fails, lines are kept, updates arrive and every link can be stopped", async () => {
  const steps = fc.record({
    action: fc.constantFrom("type", "share", "share", "stop", "lose"),
    faults: fc.array(
      fc.constantFrom(
        undefined,
        undefined,
        "lostReply",
        ...Object.keys(FAULTS),
      ),
      { maxLength: 3 },
    ),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(steps, { minLength: 6 }), async (script) => {
      network.made.clear();
      const sheet = newSheet();
      // As the dialog does: a new link is offered once the old one is gone.
      const share = async () => {
        const { linkId } = sheet.getState().link ?? {};
        const exists = linkId && (await read(linkId)).status === 200;
        return exists ? update(sheet) : create(sheet);
      };

      for (const { action, faults } of script) {
        if (action === "type") typeOn(sheet, "7 +");
        const { state, updatedAt, link } = sheet.getState();
        if (action === "lose" && link?.linkId)
          await callRelay("DELETE", `/links/${link.linkId}`, link);
        const waiting = [...faults];
        network.fault = () => FAULTS[waiting.shift()];
        const run = { share, stop: () => stopLink(sheet) }[action];
        const failed = (error) => expect(error.problem).toBeDefined();
        // With one writer there is never a conflict.
        expect(await run?.().catch(failed)).toBeUndefined();
        expect(sheet.getState().state).toBe(state);
        expect(sheet.getState().updatedAt).toBe(updatedAt);
      }

      network.fault = undefined;
      if (script.length % 2 === 0) {
        expect(await share()).toBeUndefined();
        const { linkId } = sheet.getState().link;
        expect(await operandsAt(linkId)).toEqual(operandsOf(sheet));
      }
      await stopLink(sheet);
      for (const id of network.made) expect((await read(id)).status).toBe(404);
    }),
    { seed: 6, numRuns: 80 },
  );
});

describe("with a second editor", () => {
  const editedElsewhere = async () => {
    const { sheet, link } = await sharedSheet();
    const { draft } = await openDraft(link.linkId);
    typeOn(draft, "1 =");
    await update(draft, link);
    return { sheet, link, draft };
  };

  test("a conflict overwrites nothing, and reloading keeps a copy", async () => {
    const { sheet, link, draft } = await editedElsewhere();
    typeOn(sheet, "2 =");
    const mine = operandsOf(sheet);
    const theirs = await update(sheet);
    expect(await operandsAt(link.linkId)).toEqual(operandsOf(draft));

    const copy = await loadFromLink(sheet, DEFAULT_FORMAT, theirs);
    const stored = storedSheet(copy.getState().id);
    expect(operandsOf({ getState: () => stored })).toEqual(mine);
    expect(stored.link).toBeUndefined();
    expect(operandsOf(sheet)).toEqual(operandsOf(draft));
    expect(await update(sheet)).toBeUndefined();
  });

  test("a sheet without changes of its own loads theirs without a copy", async () => {
    const { sheet, link, draft } = await editedElsewhere();
    const theirs = await getLink(link.linkId);
    expect(await loadFromLink(sheet, DEFAULT_FORMAT, theirs)).toBeUndefined();
    expect(operandsOf(sheet)).toEqual(operandsOf(draft));
  });

  describe("after the owner's number format has changed", () => {
    const format = { ...DEFAULT_FORMAT, decimals: 4 };
    const load = async (sheet) => {
      const theirs = await getLink(sheet.getState().link.linkId);
      const { snapshot } = theirs;
      const held = { digest: digestOf(snapshot), format: snapshot.format };
      const status = statusOf(sheet.getState(), format, held);
      return { status, copy: await loadFromLink(sheet, format, theirs) };
    };

    test("each load of their changes makes no copy", async () => {
      const { sheet, link, draft } = await editedElsewhere();
      expect(await load(sheet)).toEqual({ status: "ahead" });
      typeOn(draft, "2 =");
      await update(draft, link);
      expect(await load(sheet)).toEqual({ status: "ahead" });
      expect(operandsOf(sheet)).toEqual(operandsOf(draft));
    });

    test.each([
      ["line", (sheet) => typeOn(sheet, "2 =")],
      ["name", (sheet) => sheet.setState({ name: "April" })],
    ])("an unshared %s is still kept in a copy", async (_name, change) => {
      const { sheet } = await editedElsewhere();
      change(sheet);
      const mine = operandsOf(sheet);
      const { status, copy } = await load(sheet);
      expect(status).toBe("diverged");
      expect(operandsOf(copy)).toEqual(mine);
    });
  });

  test("nothing is replaced while the copy can't be stored", async () => {
    const { sheet } = await editedElsewhere();
    typeOn(sheet, "2 =");
    const { state } = sheet.getState();
    const theirs = await update(sheet);
    disk.intercept = (call, name) =>
      name === "setItem" ? Promise.reject(new Error("full")) : call();
    await expect(loadFromLink(sheet, DEFAULT_FORMAT, theirs)).rejects.toThrow(
      /storage/,
    );
    expect(sheet.getState().state).toBe(state);
  });

  test("a draft is stored from its first change, and dropped once it is saved", async () => {
    const { link } = await sharedSheet();
    const { draft } = await openDraft(link.linkId);
    const { id } = draft.getState();
    expect(loadedSheet(id)).toBeUndefined();

    typeOn(draft, "1 +");
    typeOn(draft, "2");
    await flushWrites();
    expect(storedSheet(id).state.draft.typed).toBe("2");
    network.fault = () => FAULTS.offline;
    expect((await openDraft(link.linkId)).isResumed).toBe(true);

    network.fault = undefined;
    await update(draft, link);
    expect((await openDraft(link.linkId)).isResumed).toBe(false);
    expect(storedSheet(id)).toBeUndefined();
  });
});
