import {
  type CreateAnswer,
  createRequestSchema,
  stopRequestSchema,
  type UpdateAnswer,
  updateRequestSchema,
} from "@paper-tape/common/share/api";
import type { RequestHandler } from "express";

import type { LinkStore } from "../../database/links";
import { parseBody } from "../../http/body";
import { Refusal } from "../../http/errors";
import { requireLink, serveLink } from "../../http/linkViews";
import { nextTurn } from "../../slices";
import { answerJson, toStoredJson } from "./storedSnapshot";
import { editTokenOf, hashOf, newLinkId, newOwnerToken } from "./tokens";

type LinkHandler = RequestHandler<{ id: string }>;

export const handleCreate =
  (store: LinkStore): RequestHandler =>
  async (request, response) => {
    const body = await parseBody(createRequestSchema, request);
    const { ownerToken = newOwnerToken() } = body;
    const snapshot = await toStoredJson(body.snapshot);
    const id = newLinkId();
    const link = await store.add({
      id,
      owner_hash: hashOf(ownerToken),
      edit_hash: hashOf(editTokenOf(ownerToken, id)),
      snapshot,
    });
    response.status(201).json({
      linkId: link.id,
      editToken: editTokenOf(ownerToken, link.id),
      ownerToken,
      version: link.version,
      holdsSnapshot: link.snapshot === snapshot,
    } satisfies CreateAnswer);
  };

export const handleRead = (store: LinkStore): LinkHandler =>
  serveLink(store, "application/json", (link) =>
    answerJson(link, { updatedAt: link.updated_at }),
  );

export const handleUpdate =
  (store: LinkStore): LinkHandler =>
  async (request, response) => {
    const { id } = request.params;
    const head = await requireLink(id, (id) => store.findHead(id));
    const body = await parseBody(updateRequestSchema, request);
    if (hashOf(body.editToken) !== head.edit_hash) {
      throw new Refusal(403, "That edit token doesn't belong to this link.");
    }

    const { baseVersion, snapshot } = body;
    const isSaved =
      baseVersion === head.version &&
      (await store.replace(id, baseVersion, await toStoredJson(snapshot)));
    if (isSaved) {
      response.json({ version: baseVersion + 1 } satisfies UpdateAnswer);
      return;
    }

    await nextTurn();
    const current = await requireLink(id, (id) => store.find(id));
    const error = "The link has changed since this version was loaded.";
    response.status(409).type("json").send(answerJson(current, { error }));
  };

export const handleStop =
  (store: LinkStore): LinkHandler =>
  async (request, response) => {
    const { id } = request.params;
    const head = await requireLink(id, (id) => store.findHead(id));
    const { ownerToken } = await parseBody(stopRequestSchema, request);
    if (hashOf(ownerToken) !== head.owner_hash) {
      throw new Refusal(403, "Only the owner of a link can stop sharing it.");
    }
    await store.remove(id);
    response.status(204).end();
  };
