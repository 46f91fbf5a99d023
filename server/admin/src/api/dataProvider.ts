import type { DataProvider, GetListParams, Identifier } from 'react-admin';
import { api, getData } from './client.ts';
import { selectPage } from './selectPage.ts';
import type { AdminRecord, AdminResourceName } from './types.ts';

export function listRecords(
  resource: AdminResourceName,
  period: 'current' | 'past' | 'all' = 'all',
) {
  return getData(
    api.GET('/admin/records/{resource}', { params: { path: { resource }, query: { period } } }),
  );
}

export function saveRecord(resource: AdminResourceName, body: AdminRecord) {
  return getData(api.POST('/admin/records/{resource}', { params: { path: { resource } }, body }));
}

async function listChanges({ filter, pagination }: GetListParams) {
  const { page = 1, perPage = 25 } = pagination ?? {};
  const query = { ...filter, offset: (page - 1) * perPage, limit: perPage };
  const { changes, total } = await getData(api.GET('/admin/changes', { params: { query } }));
  return { data: changes, total };
}

function rejectUnsupported(): Promise<never> {
  return Promise.reject(new Error('The admin API has no references or bulk operations.'));
}

async function save(resource: AdminResourceName, { data }: { data: Partial<AdminRecord> }) {
  return { data: await saveRecord(resource, data as AdminRecord) };
}

// DataProvider lets each caller choose the record type, which no typed client can satisfy.
export const dataProvider = {
  async getList(resource: AdminResourceName | 'changes', params: GetListParams) {
    return resource === 'changes'
      ? listChanges(params)
      : selectPage(await listRecords(resource, params.filter?.period), params);
  },
  async getOne(resource: AdminResourceName, { id }: { id: Identifier }) {
    const params = { path: { resource, id: String(id) } };
    return { data: await getData(api.GET('/admin/records/{resource}/{id}', { params })) };
  },
  create: save,
  update: save,
  async delete(resource: AdminResourceName, { previousData }: { previousData?: AdminRecord }) {
    const { id, updatedAt = '' } = previousData!;
    const params = { path: { resource, id }, query: { updatedAt } };
    await api.DELETE('/admin/records/{resource}/{id}', { params });
    return { data: previousData };
  },
  getMany: rejectUnsupported,
  getManyReference: rejectUnsupported,
  updateMany: rejectUnsupported,
  deleteMany: rejectUnsupported,
} as DataProvider;
