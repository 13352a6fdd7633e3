import { expect } from 'vitest';
import { test } from './support/fixtures';

async function postBody(club, name, body) {
  const { token } = await club.addUser();
  const response = await fetch(`${club.url}/api/${name}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
    body,
  });
  return { status: response.status, ...(await response.json()) };
}

test.for(['{"displayName":', '[]', 'null', '"text"'])(
  'refuses the body %s',
  async (body, { club }) => {
    expect(await postBody(club, 'updateProfile', body)).toMatchObject({
      status: 400,
      error: { code: 'invalidInput' },
    });
  },
);

test('ignores undeclared keys', async ({ club }) => {
  const body = '{"displayName":"Ana","role":"admin","constructor":{"prototype":1},"__proto__":{}}';
  expect(await postBody(club, 'updateProfile', body)).toEqual({ status: 200 });
});

test('refuses an oversized body', async ({ club }) => {
  const body = JSON.stringify({ displayName: 'x'.repeat(300_000) });
  expect(await postBody(club, 'updateProfile', body)).toMatchObject({
    status: 413,
    error: { code: 'tooLarge' },
  });
});

test.for(['missingFunction', 'constructor'])(
  'answers 404 for the function name %s',
  async (name, { club }) => {
    expect(await postBody(club, name, '{}')).toMatchObject({
      status: 404,
      error: { code: 'notFound' },
    });
  },
);

test('reports health while the database answers', async ({ club }) => {
  expect((await fetch(`${club.url}/health`)).status).toBe(200);
});

test('allows only the server’s own scripts', async ({ club }) => {
  const { headers } = await fetch(`${club.url}/health`);
  expect(headers.get('content-security-policy').split(';')).toContain("script-src 'self'");
});
