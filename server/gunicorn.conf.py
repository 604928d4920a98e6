"""Gunicorn's production settings. `WEB_CONCURRENCY` sets the number of processes."""

from markwell.operations.json_logging import LOGGING_CONFIG
from markwell.operations.settings_check import check_settings
from markwell.settings import Settings

# In the master process, because gunicorn would restart a worker that exits, without end.
check_settings()

HTTP_THREAD_COUNT = 100
IDLE_CONNECTION_COUNT = 400

wsgi_app = "markwell.wsgi:app"
worker_class = "gthread"
# An open socket occupies one thread, so sockets at their limit still leave threads for HTTP.
threads = Settings().max_sockets_per_process + HTTP_THREAD_COUNT
worker_connections = threads + IDLE_CONNECTION_COUNT
# Longer than the 60 seconds for which most load balancers reuse a connection.
keepalive = 75
logconfig_dict = LOGGING_CONFIG
control_socket_disable = True
