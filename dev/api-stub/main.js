const { startApiStub } = require('./server');

startApiStub(Number(process.env.API_PORT ?? 8000)).then(({ url }) => {
  console.log(`API stub: ${url} (any email and code sign in)`);
});
