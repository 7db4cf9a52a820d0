import pytest
import torch
from safetensors.torch import load_file

from tuning.adapter import Factors, create_adapter, load_adapter, scale_adapter
from tuning.checkpoint import load_checkpoint, save_checkpoint
from tuning.data import Direction, Pair
from tuning.export import export_adapter
from tuning.network import Network
from tuning.quantization import QuantizedMatrix, apply_quantized_matrix
from tuning.sampler import Batch
from tuning.train import compute_learning_rate, load_or_create_checkpoint
from tuning.workers import WorkerPool


@pytest.mark.parametrize(("elapsed_share", "expected"), [(0, 2), (0.7, 1), (1, 0), (1.1, 0)])
def test_learning_rate_follows_the_time_budget(elapsed_share, expected):
    assert compute_learning_rate(2, elapsed_share) == pytest.approx(expected)


def test_quantized_gradient_is_accurate_for_rows_of_any_magnitude():
    torch.manual_seed(0)
    matrix, inputs = torch.randn(96, 64), torch.randn(2, 64, requires_grad=True)
    gradients = torch.randn(2, 96) * torch.tensor([[1], [1e-6]])
    apply_quantized_matrix(inputs, QuantizedMatrix(matrix)).backward(gradients)
    expected = gradients @ matrix
    assert ((inputs.grad - expected).norm(dim=1) < 0.05 * expected.norm(dim=1)).all()


def test_export_folds_the_scale_into_the_up_factor(tmp_path):
    adapter = {"zh.encoder": {"matrix": Factors(torch.ones(1, 2), torch.ones(2, 1))}}
    export_adapter(scale_adapter(adapter, 0.5), tmp_path / "adapter.safetensors")
    tensors = load_file(tmp_path / "adapter.safetensors")
    assert {name: (tensor.dtype, tensor.tolist()) for name, tensor in tensors.items()} == {
        "zh.encoder.matrix.down": (torch.float16, [[1, 1]]),
        "zh.encoder.matrix.up": (torch.float16, [[0.5], [0.5]]),
    }


def test_loads_an_exported_adapter(model, tmp_path):
    adapter = create_adapter(model)
    export_adapter(adapter, tmp_path / "adapter.safetensors")
    loaded = load_adapter(model, tmp_path / "adapter.safetensors")
    torch.testing.assert_close(loaded, adapter, atol=1e-3, rtol=0)


def test_checkpoint_holds_the_updates_of_worker_processes(model, tmp_path):
    batch = Batch(Direction("kk", "zh"), [Pair("Басым ауырып тұр.", "我头疼。")])
    checkpoint = load_or_create_checkpoint(model, tmp_path)
    pool = WorkerPool(model, checkpoint["adapter"], {})
    pool.start_workers(2)
    for _ in range(4):
        pool.submit_batch(batch, learning_rate=0.001)
        pool.wait_for_result()
    checkpoint["optimizer_states"] = pool.capture_state()
    save_checkpoint(checkpoint, tmp_path)

    saved = load_checkpoint(tmp_path)
    base_loss = Network(model, batch.direction, {}).compute_loss(batch.pairs)
    assert Network(model, batch.direction, saved["adapter"]).compute_loss(batch.pairs) < base_loss
    assert saved["optimizer_states"]["kk.encoder"]["step"] == 4
