"""Gunicorn's production settings. `WEB_CONCURRENCY` sets the number of processes."""

wsgi_app = "markwell.wsgi:app"
worker_class = "gthread"
# An open advisor socket occupies one thread.
threads = 500
keepalive = 75
