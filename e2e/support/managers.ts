export const addManagers = (server, names = ['Asha', 'Ben', 'Chitra', 'Dev']) =>
  Promise.all(names.map((name) => server.addUser(name)));
