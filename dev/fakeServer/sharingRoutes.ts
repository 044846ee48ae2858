import { z } from 'zod';

import type { Schemas } from '@app/api/types';
import { generateId } from '@data/ids';
import { foldText } from '@data/text';

import { emailRequestSchema } from './accountRoutes';
import { requireCollection } from './FakeCollection';
import {
  createEmptyResponse,
  RequestError,
  type RouteContext,
  type Routes,
} from './routing';

const INVITE_DURATION_MS = 30 * 24 * 60 * 60 * 1000;

const roleChangeSchema = z.object({ role: z.enum(['ADMIN', 'WRITE', 'READ']) });

/** Removes and returns the caller's invite that the path names. */
function takeInvite({
  state,
  params,
  requireUser,
}: RouteContext): Schemas['Invite'] {
  const user = requireUser();
  if (!user.emailVerified) {
    throw new RequestError(403, 'email_not_verified');
  }
  const invite = state.invites.get(params[0] ?? '');
  if (invite?.email !== user.email) {
    throw new RequestError(404, 'not_found');
  }
  state.invites.delete(invite.id);
  return invite;
}

export const sharingRoutes: Routes = {
  async 'POST /collections/:id/invites'({
    state,
    request,
    params,
    requireUser,
  }) {
    const user = requireUser();
    const { members, content } = requireCollection(
      state,
      params[0],
      user,
      'ADMIN',
    );
    const { email } = emailRequestSchema.parse(await request.json());
    if ([...members.values()].some(member => member.email === email)) {
      throw new RequestError(409, 'already_member');
    }
    const invite: Schemas['Invite'] = {
      id: generateId(),
      collectionId: content.collection.id,
      collectionName: content.collection.name,
      collectionIcon: content.collection.icon,
      collectionColor: content.collection.color,
      email,
      inviterDisplayName: user.displayName,
      status: 'pending',
      createdAt: new Date().toISOString(),
      expiresAt: new Date(Date.now() + INVITE_DURATION_MS).toISOString(),
    };
    state.invites.set(invite.id, invite);
    return Response.json(invite, { status: 201 });
  },

  'POST /invites/:id/accept'(context) {
    const user = context.requireUser();
    const { collectionId } = takeInvite(context);
    context.state.collections.get(collectionId)?.addMember(user, 'READ');
    return Response.json(
      requireCollection(context.state, collectionId, user, 'READ').describeFor(
        user,
      ),
    );
  },

  'POST /invites/:id/decline'(context) {
    takeInvite(context);
    return createEmptyResponse();
  },

  async 'PATCH /collections/:id/members/:userId'({
    state,
    request,
    params,
    requireUser,
  }) {
    const member = requireCollection(
      state,
      params[0],
      requireUser(),
      'ADMIN',
    ).members.get(params[1] ?? '');
    if (!member) {
      throw new RequestError(404, 'not_found');
    }
    if (member.role === 'OWNER') {
      throw new RequestError(403, 'forbidden');
    }
    member.role = roleChangeSchema.parse(await request.json()).role;
    return Response.json(member);
  },

  // The specification lists no route that changes visibility, so tests set `isPublic` in the state.
  'GET /explore'({ state, query, requireUser }) {
    requireUser();
    const term = foldText(query.get('q') ?? '');
    const collections = [...state.collections.values()]
      .map(({ content }) => ({ ...content.collection, coverPhotoIds: [] }))
      .filter(
        ({ isPublic, name }) => isPublic && foldText(name).includes(term),
      );
    return Response.json({ collections, nextCursor: null });
  },
};
