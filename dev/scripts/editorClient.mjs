import axios from 'axios';

function createHttpClient(serverUrl, headers) {
  const http = axios.create({ baseURL: `${serverUrl}/editor`, headers, proxy: false });
  http.interceptors.response.use(
    (response) => response.data,
    ({ config, response, message }) => {
      const cause = response ? `${response.status} ${JSON.stringify(response.data)}` : message;
      throw new Error(`${config.method.toUpperCase()} /editor${config.url} failed: ${cause}`);
    },
  );
  return http;
}

/** Resolves to the session `{ token, expiresAt, editor }`. */
export function signIn(serverUrl, credentials) {
  return createHttpClient(serverUrl).post('/login', credentials);
}

/** Returns a client of the editor API. `http` reaches any other path under /editor and resolves to the body. */
export function createEditorClient(serverUrl, token) {
  const http = createHttpClient(serverUrl, { Authorization: `Bearer ${token}` });
  const list = async (type) => (await http.get(`/content/${type}`)).items;
  const create = (type, fields) => http.post(`/content/${type}`, fields);
  const publish = (type, id) => http.post(`/content/${type}/${id}/publish`);
  return {
    http,
    list,
    create,
    publish,
    createPublished: async (type, fields) => publish(type, (await create(type, fields)).id),
    update: (type, record) => http.put(`/content/${type}/${record.id}`, record),
    unpublish: (type, id) => http.post(`/content/${type}/${id}/unpublish`),
    remove: (type, id) => http.delete(`/content/${type}/${id}`),

    async findByName(type, englishName) {
      const record = (await list(type)).find(({ name, title }) => (name ?? title)?.en === englishName);
      if (!record) {
        throw new Error(`No record of type ${type} is named "${englishName}".`);
      }
      return record;
    },

    /** Resolves to the uploaded file's URL. */
    async uploadFile(fileName, bytes) {
      const form = new FormData();
      form.set('file', new Blob([bytes]), fileName);
      return (await http.post('/files', form)).url;
    },
  };
}
