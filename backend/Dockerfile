FROM python:3.11-slim AS build
RUN pip install --no-cache-dir 'poetry>=2.2,<3' && python -m venv /opt/cloche
ENV VIRTUAL_ENV=/opt/cloche
WORKDIR /source
COPY pyproject.toml poetry.lock ./
RUN poetry install --only main --no-root --no-interaction
COPY cloche cloche
RUN poetry build --format wheel && /opt/cloche/bin/pip install --no-deps dist/*.whl

FROM python:3.11-slim
RUN useradd --create-home --uid 10001 cloche
COPY --from=build /opt/cloche /opt/cloche
ENV PATH=/opt/cloche/bin:$PATH PYTHONUNBUFFERED=1
USER cloche
WORKDIR /home/cloche
EXPOSE 8000
CMD ["gunicorn", "--config", "python:cloche.gunicorn_config", "--bind", "0.0.0.0:8000"]
