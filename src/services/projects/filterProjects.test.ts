import { buildProject } from '../../../dev/testing/factories';
import { filterProjects } from './filterProjects';

const projects = [
  buildProject({ name: 'Cửa đi anh Đức', status: 'draft' }),
  buildProject({
    name: 'Biệt thự',
    client: 'Công ty Mẫu',
    clientPhone: '0900 123 456',
    status: 'done',
  }),
];

function findNames(query, status = null) {
  return filterProjects(projects, { query, status }).map(({ name }) => name);
}

it.each(['cua di anh duc', 'CỬA ĐI', 'Đức'.normalize('NFD'), '  duc   cua '])(
  'finds a name by "%s"',
  (query) => {
    expect(findNames(query)).toEqual(['Cửa đi anh Đức']);
  },
);

it.each(['cong ty mau', '0900123456', '0900 123'])('finds a client by "%s"', (query) => {
  expect(findNames(query)).toEqual(['Biệt thự']);
});

it('needs every word of the query', () => {
  expect(findNames('duc biet')).toEqual([]);
});

it('filters by status', () => {
  expect(findNames('', 'done')).toEqual(['Biệt thự']);
});
