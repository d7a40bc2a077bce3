"""Serves the API to the Chromium tests, on a temporary database with the sample content."""

import os
import subprocess
import sys

import uvicorn

from tests.databases import create_temporary_database

if __name__ == "__main__":
    with create_temporary_database() as database_url:
        os.environ.update(DATABASE_URL=database_url, CORS_ORIGINS="*")
        subprocess.run([sys.executable, "../dev/sample_content/load.py"], check=True)
        uvicorn.run(
            "chaekgil.main:create_app", factory=True, port=int(sys.argv[1]), log_level="warning"
        )
