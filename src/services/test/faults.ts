export const moveClock = (ms) => jest.spyOn(Date, 'now').mockReturnValue(Date.now() + ms);

/** Restarts a phone on which every write fails. Returns the function that makes room again. */
export async function fillUp(phone) {
  const { databases } = phone.services;
  const connections = [];
  const asFull = (error) => {
    throw /readonly/.test(error.message) ? new Error('database or disk is full') : error;
  };
  phone.services.databases = {
    ...databases,
    async open(...details) {
      const connection = await databases.open(...details);
      await connection.execute('PRAGMA query_only = ON');
      connections.push(connection);
      return {
        ...connection,
        execute: (sql) => connection.execute(sql).catch(asFull),
        query: (sql, values) => connection.query(sql, values).catch(asFull),
      };
    },
  };
  await phone.restart();

  return async () => {
    phone.services.databases = databases;
    await Promise.allSettled(connections.map((each) => each.execute('PRAGMA query_only = OFF')));
  };
}
